"""An S3 server with one bucket, which checks request signatures."""

import json

import boto3
from botocore.config import Config
from botocore.exceptions import BotoCoreError, ClientError

from tests.faults.processes import HOST, Process, find_free_ports, wait_until

BUCKET = "minutebook"
ACCESS_KEY = "test-access-key"
SECRET_KEY = "test-s3-secret-key"
REGION = "us-east-1"
PORT_FLAGS = [
    f"-{component}.{name}"
    for component in ("s3", "master", "volume", "filer")
    for name in ("port", "port.grpc")
]


class S3Server(Process):
    def __init__(self, directory):
        credentials = [{"accessKey": ACCESS_KEY, "secretKey": SECRET_KEY}]
        identity = {"name": "test", "credentials": credentials, "actions": ["Admin"]}
        (directory / "s3.json").write_text(json.dumps({"identities": [identity]}))
        ports = find_free_ports(len(PORT_FLAGS))
        command = [
            *("weed", f"-logdir={directory}", "server", "-dir=.", "-s3", "-s3.config=s3.json"),
            *(f"-ip={HOST}", f"-ip.bind={HOST}", "-master.telemetry=false", "-s3.port.iceberg=0"),
            *("-filer.localSocket=filer.sock", "-s3.localSocket=s3.sock"),
            *("-master.volumeSizeLimitMB=100", "-volume.max=100"),
            *(f"{flag}={port}" for flag, port in zip(PORT_FLAGS, ports, strict=True)),
        ]
        super().__init__(command, directory / "seaweedfs.log", cwd=directory)
        endpoint_url = f"http://{HOST}:{ports[0]}"
        self.client_environment = {
            "STORAGE_URL": f"s3://{BUCKET}/documents",
            "AWS_ENDPOINT_URL": endpoint_url,
            "AWS_DEFAULT_REGION": REGION,
            "AWS_ACCESS_KEY_ID": ACCESS_KEY,
            "AWS_SECRET_ACCESS_KEY": SECRET_KEY,
            "AWS_EC2_METADATA_DISABLED": "true",
        }
        self.client = boto3.client(
            "s3",
            REGION,
            endpoint_url=endpoint_url,
            aws_access_key_id=ACCESS_KEY,
            aws_secret_access_key=SECRET_KEY,
            config=Config(proxies={}, retries={"max_attempts": 0}),
        )

    def start(self):
        super().start()
        wait_until(self.is_ready, f"SeaweedFS, which logs to {self.log_path}")

    def is_ready(self):
        try:
            if not self.client.list_buckets()["Buckets"]:
                self.client.create_bucket(Bucket=BUCKET)
            self.client.put_object(Bucket=BUCKET, Key="probe", Body=b"probe" * 1000)
        except (BotoCoreError, ClientError):
            return False
        return True

    def count_documents(self):
        return self.client.list_objects_v2(Bucket=BUCKET, Prefix="documents/")["KeyCount"]
